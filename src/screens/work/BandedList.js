import List from '../../components/List.js';
import ListBand from '../../components/ListBand.js';

/** A List with a band above each run of rows for which `bandOf(item)` gives the same title. */
const BandedList = ({ data, bandOf, renderItem, ...list }) => (
  <List
    data={data}
    renderItem={(row) => {
      const [title, before] = [bandOf(row.item), data[row.index - 1]];
      return (
        <>
          {title && title !== (before && bandOf(before)) && <ListBand title={title} />}
          {renderItem(row)}
        </>
      );
    }}
    {...list}
  />
);

export default BandedList;
