import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { t } from '../../i18n/i18n.js';
import { describeSkipped } from '../../i18n/tableReport.js';

/** The first and last of the `items` that a file gives, as they will be stored, and the rows left out. */
const TablePreview = ({ items, skipped, describe }) => (
  <>
    <Card title={t('table_ready', { count: items.length })}>
      {[...items.slice(0, 3), ...items.slice(3).slice(-1)].map((item) => (
        <Detail key={item.date ?? item.at} inline {...describe(item)} />
      ))}
    </Card>
    {skipped.length > 0 && (
      <Section title={t('table_skipped', { count: skipped.length })}>
        {describeSkipped(skipped).map((line) => (
          <Text key={line} variant='small'>
            {line}
          </Text>
        ))}
      </Section>
    )}
  </>
);

export default TablePreview;
