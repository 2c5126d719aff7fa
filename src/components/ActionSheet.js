import ListRow from './ListRow.js';
import Sheet from './Sheet.js';

/** A menu of `{ icon, title, detail, onPress }`. Choosing one closes it; false entries are left out. */
const ActionSheet = ({ title, actions, onClose }) => (
  <Sheet flush title={title} onClose={onClose}>
    {actions.filter(Boolean).map(({ id, onPress, ...row }) => (
      <ListRow
        key={id ?? row.title}
        {...row}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    ))}
  </Sheet>
);

export default ActionSheet;
