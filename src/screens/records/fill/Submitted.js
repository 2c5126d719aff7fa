import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { settleAnswers } from '../../../../rules/forms/record.js';
import { isTreatedArea } from '../../../../rules/records/areas.js';
import { placesOf } from '../../../../rules/records/paths.js';
import { meantTotals } from '../../../../rules/records/totals.js';
import Banner from '../../../components/Banner.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import Detail from '../../../components/Detail.js';
import Icon from '../../../components/Icon.js';
import Page from '../../../components/Page.js';
import SyncBadge from '../../../components/SyncBadge.js';
import Text from '../../../components/Text.js';
import { useDelivery } from '../../../hooks/useRecords.js';
import { useRow } from '../../../hooks/useWorkspace.js';
import { describeAnswer } from '../../../i18n/answers.js';
import { formatDateTime } from '../../../i18n/format.js';
import { t } from '../../../i18n/i18n.js';
import { describeRecord } from '../../../i18n/summaries.js';
import { describeViolation } from '../../../i18n/violations.js';
import theme from '../../../themes/theme.js';
import { labelOf } from '../labels.js';

const MOST_CARDS = 20;

const Figures = ({ record, fields }) => (
  <Card title={useRow('assets', record.assetId)?.name}>
    <Text>{describeRecord(fields, record.values)}</Text>
    <Detail inline label={t('record_time')} value={formatDateTime(record.capturedAt)} />
    {placesOf(fields, record.values)
      .filter(
        ({ field, answer }) =>
          answer &&
          (field.type === 'calculated' ||
            isTreatedArea(field) ||
            meantTotals(fields).includes(field)),
      )
      .map((place) => (
        <Detail
          inline
          key={place.path}
          label={labelOf(place, record.values)}
          value={describeAnswer(place.field, place.answer)}
        />
      ))}
  </Card>
);

/** Says that the records are safe, whether the server has them yet, and what each came to. */
const Submitted = ({ records, version: { name, fields } }) => {
  const navigation = useNavigation();
  const state = useDelivery(records.map(({ id }) => id));
  const [first] = records;
  const { warnings } = settleAnswers(fields, first.values, first);
  const open = (params) => navigation.replace('FormFill', params);
  const footer = (
    <>
      {first.assetId && (
        <Button
          kind='outline'
          icon='repeat'
          label={t('record_repeat')}
          onPress={() => open({ repeatRecordId: first.id })}
        />
      )}
      <Button label={t('done')} onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Page
      title={name}
      footer={footer}
      action={
        records.length === 1 && { label: t('edit'), onPress: () => open({ recordId: first.id }) }
      }
    >
      <View role='alert' style={styles.outcome}>
        <Icon name='check-circle' color='success' size={72} />
        <Text role='heading' aria-level={2} variant='title' style={styles.centred}>
          {t('fill_submitted', { count: records.length })}
        </Text>
        <Text color='muted' style={styles.centred}>
          {t(`fill_submitted_${state ?? 'synced'}`)}
        </Text>
        <View>
          <SyncBadge state={state} />
        </View>
      </View>
      {warnings.map((warning) => (
        <Banner
          key={warning.path}
          tone='warning'
          message={`${warning.label}: ${describeViolation(warning)}`}
        />
      ))}
      {records.slice(0, MOST_CARDS).map((record) => (
        <Figures key={record.id} record={record} fields={fields} />
      ))}
    </Page>
  );
};

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: theme.space.sm },
  centred: { textAlign: 'center' },
});

export default Submitted;
