import { useCallback, useEffect, useRef, useState } from 'react';
import { changeList, newField } from '../../../../rules/forms/building/edits.js';
import { FIELD_TYPES, LIMITS, ROW_TYPES } from '../../../../rules/forms/schema.js';
import { CATEGORIES } from '../../../../rules/tables/templates.js';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import EmptyState from '../../../components/EmptyState.js';
import IconButton from '../../../components/IconButton.js';
import Section from '../../../components/Section.js';
import SelectField from '../../../components/SelectField.js';
import Sheet from '../../../components/Sheet.js';
import useWide from '../../../hooks/useWide.js';
import { useOnShow } from '../../../hooks/useWorkspace.js';
import { t } from '../../../i18n/i18n.js';
import DraftPage from '../DraftPage.js';
import { FIELD_ICONS } from '../fieldIcons.js';
import TextSetting from '../TextSetting.js';
import Tiles from '../Tiles.js';
import { useDraft } from '../useDraft.js';
import FieldList from './FieldList.js';
import FieldMenu from './FieldMenu.js';

/** The builder's first page: the template's name and category, and its fields in order. */
const OutlinePage = ({ navigation }) => {
  const { name, category, fields, faults, fieldOf, labelOf, edit, editFields } = useDraft();
  const scrollRef = useRef(null);
  const nameInput = useRef(null);
  const wide = useWide();
  const [adding, setAdding] = useState(null);
  const [menuKey, setMenuKey] = useState(null);
  const [reordering, setReordering] = useState(false);
  const [nameAsked, setNameAsked] = useState(false);
  const open = useCallback((key) => navigation.navigate('BuilderField', { key }), [navigation]);

  // While another page covers this one, typing there does not redraw every row here.
  const [listed, setListed] = useState({ fields, faults, fieldOf, labelOf });
  const onShow = useOnShow();
  if (onShow && listed.fields !== fields) setListed({ fields, faults, fieldOf, labelOf });

  // A field added at the foot is in sight on coming back from its page.
  const appended = useRef(false);
  useEffect(() => {
    if (!onShow || !appended.current) return;
    appended.current = false;
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: false }));
  }, [onShow]);

  const add = (type) => {
    const field = newField(type);
    setAdding(null);
    const { groupKey, afterKey } = adding;
    const insert = (list) =>
      afterKey
        ? list.flatMap((one) => (one.key === afterKey ? [one, field] : one))
        : [...list, field];
    if (!editFields((all) => changeList(all, groupKey, insert), `${field.key}.label`)) return;
    appended.current = !groupKey && !afterKey;
    open(field.key);
  };
  const review = () => {
    setNameAsked(true);
    if (name.trim()) navigation.navigate('BuilderPublish');
    else {
      scrollRef.current.scrollTo({ y: 0 });
      nameInput.current.focus();
    }
  };

  return (
    <DraftPage
      title={name.trim() || t('builder_title')}
      scrollRef={scrollRef}
      right={
        !wide && (
          <IconButton
            icon='eye-outline'
            label={t('builder_preview')}
            onPress={() => navigation.navigate('BuilderPreview')}
          />
        )
      }
      footer={
        <ButtonRow>
          <Button kind='outline' label={t('builder_add_field')} onPress={() => setAdding({})} />
          <Button label={t('builder_publish')} onPress={review} />
        </ButtonRow>
      }
    >
      <TextSetting
        required
        ref={nameInput}
        autoFocus={!name && !fields.length}
        label={t('builder_name')}
        value={name}
        maxLength={LIMITS.label}
        error={nameAsked && !name.trim() && t('invalid_required')}
        onChange={(typed) => edit({ name: typed }, 'name')}
      />
      <SelectField
        label={t('builder_category')}
        options={CATEGORIES.map((value) => ({ value, label: t(`category_${value}`) }))}
        value={category}
        onChange={(chosen) => edit({ category: chosen })}
      />
      {fields.length ? (
        <Section
          title={t('builder_fields')}
          action={{
            label: t(reordering ? 'done' : 'builder_reorder'),
            onPress: () => setReordering(!reordering),
          }}
        >
          <FieldList
            {...listed}
            {...{ scrollRef, reordering, editFields }}
            onOpen={open}
            onMenu={setMenuKey}
            onAdd={setAdding}
          />
        </Section>
      ) : (
        <EmptyState icon='form-select' message={t('builder_no_fields')} />
      )}
      {adding && (
        <Sheet title={t('builder_add_field')} onClose={() => setAdding(null)}>
          <Tiles
            tiles={(adding.groupKey ? ROW_TYPES : FIELD_TYPES).map((type) => ({
              icon: FIELD_ICONS[type],
              label: t(`field_type_${type}`),
              onPress: () => add(type),
            }))}
          />
        </Sheet>
      )}
      {menuKey && (
        <FieldMenu fieldKey={menuKey} onAdd={setAdding} onClose={() => setMenuKey(null)} />
      )}
    </DraftPage>
  );
};

export default OutlinePage;
