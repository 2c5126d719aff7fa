import { useRef } from 'react';
import { View } from 'react-native';
import Banner from '../../../components/Banner.js';
import Bound from '../../../components/Bound.js';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import FormFields from '../../../components/fields/FormFields.js';
import PhotoField from '../../../components/fields/PhotoField.js';
import IconButton from '../../../components/IconButton.js';
import { confirmDiscard } from '../../../components/notices.js';
import Page from '../../../components/Page.js';
import { formatDateTime } from '../../../i18n/format.js';
import { describeProblem, t } from '../../../i18n/i18n.js';
import ReentryBanner from '../../seasons/ReentryBanner.js';
import Circumstances from './Circumstances.js';
import SectionMenu from './SectionMenu.js';
import useFillActions from './useFillActions.js';
import useGrowingCrop from './useGrowingCrop.js';
import useRecordForm from './useRecordForm.js';
import WhereFields from './WhereFields.js';

const LONGEST_NOTES = 10000;

/** One form being filled in, from what `openForm` gave. */
const FillForm = ({ opened, onSubmitted }) => {
  const { version, editing, stored, restored, repeatedFrom, input } = opened;
  const [scroll, top, foot] = [useRef(null), useRef(null), useRef(null)];
  const form = useRecordForm(opened, scroll);
  const { answers, details, assets, saveError } = form;
  useGrowingCrop(form, opened);
  const { control } = details;
  const views = { scroll, top, foot };
  const { submit, save, discard } = useFillActions({ opened, form, views, onSubmitted });

  const busy = submit.isPending || save.isPending || discard.isPending;
  const several = assets.length > 1;
  const ownPhotos = version.fields.some(({ type, showWhen }) => type === 'photo' && !showWhen);
  const submitLabel = several ? t('fill_submit_many', { count: assets.length }) : t('fill_submit');
  const dropEdit = async () => {
    if (!(form.begun || restored) || (await confirmDiscard())) discard.mutate();
  };
  const footer = (
    <>
      {saveError && (
        <Banner
          tone='error'
          message={t('fill_not_saved', { reason: describeProblem(saveError) })}
        />
      )}
      <ButtonRow>
        <Button
          kind='outline'
          label={t(editing ? 'discard' : 'fill_save_draft')}
          disabled={busy}
          onPress={editing ? dropEdit : () => save.mutate()}
        />
        <Button
          label={editing ? t('fill_save_changes') : submitLabel}
          disabled={busy}
          onPress={() => submit.mutate()}
        />
      </ButtonRow>
    </>
  );
  const bin = !editing && (stored || form.begun) && (
    <IconButton
      icon='delete-outline'
      label={t('fill_discard_draft')}
      disabled={busy}
      onPress={() => discard.mutate()}
    />
  );

  return (
    <Page
      title={version.name}
      right={
        <>
          {bin}
          <SectionMenu form={answers} />
        </>
      }
      footer={footer}
      scrollRef={scroll}
    >
      {restored && <Banner tone='warning' message={t('fill_edit_restored')} />}
      {repeatedFrom && (
        <Banner
          icon='repeat'
          message={t('fill_repeated', { date: formatDateTime(repeatedFrom) })}
        />
      )}
      <View ref={top} collapsable={false}>
        <WhereFields form={form} opened={opened} />
      </View>
      {!editing && assets.length === 1 && <ReentryBanner assetId={assets[0].id} />}
      <FormFields form={answers} sharedArea={several} assetId={assets[0]?.id} />
      {(!ownPhotos || input.photoIds?.length > 0) && (
        <Bound
          as={PhotoField}
          control={control}
          name='photoIds'
          label={t('record_photos')}
          album={answers.album}
        />
      )}
      <Bound
        multiline
        control={control}
        name='notes'
        label={t('notes')}
        maxLength={LONGEST_NOTES}
      />
      <View ref={foot} collapsable={false}>
        <Circumstances form={form} opened={opened} />
      </View>
    </Page>
  );
};

export default FillForm;
