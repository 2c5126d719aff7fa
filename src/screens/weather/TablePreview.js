import Card from '../../components/Card.js';
import Detail from '../../components/Detail.js';
import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { describeSkipped } from '../../i18n/tableReport.js';

const FIRST = 3;

const counted = (key, { length }) => t(key, { count: length, number: formatNumber(length) });

/** The first and last of the `items` that a file gives, as they will be stored, and the rows left out. */
const TablePreview = ({ items, skipped, describe }) => (
  <>
    <Card title={counted('table_ready', items)}>
      {items.slice(0, FIRST).map((item) => (
        <Detail key={item.date ?? item.at} inline {...describe(item)} />
      ))}
      {items.length > FIRST + 1 && (
        <Text aria-hidden color='muted'>
          …
        </Text>
      )}
      {items.length > FIRST && <Detail inline {...describe(items.at(-1))} />}
    </Card>
    {skipped.length > 0 && (
      <Section title={counted('table_skipped', skipped)}>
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
