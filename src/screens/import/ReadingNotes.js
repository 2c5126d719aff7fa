import notesOn from '../../../rules/shapeFiles/notes.js';
import Banner from '../../components/Banner.js';
import SelectField from '../../components/SelectField.js';
import { t } from '../../i18n/i18n.js';
import { describeNote } from '../../i18n/importReport.js';

const ENCODINGS = {
  unicode: 'utf-8',
  western: 'windows-1252',
  central: 'windows-1250',
  baltic: 'windows-1257',
  cyrillic: 'windows-1251',
  greek: 'windows-1253',
  turkish: 'windows-1254',
  chinese: 'gbk',
  japanese: 'shift_jis',
  korean: 'euc-kr',
};

/** How the file was read, and the way to have it read otherwise. */
const ReadingNotes = ({ file, source, onEncoding, onChangeSystem }) => (
  <>
    {source.system && (
      <Banner
        message={t('import_system_chosen', { name: source.system })}
        action={{ label: t('import_system_change'), onPress: onChangeSystem }}
      />
    )}
    {notesOn(file)
      .filter(({ tone }) => tone === 'warning' || !source.system)
      .map((note) => (
        <Banner key={describeNote(note)} tone={note.tone} message={describeNote(note)} />
      ))}
    {(file.garbled || source.encoding) && (
      <SelectField
        label={t('import_encoding')}
        options={Object.entries(ENCODINGS).map(([name, value]) => ({
          value,
          label: t(`import_encoding_${name}`),
          detail: value,
        }))}
        value={source.encoding}
        onChange={onEncoding}
      />
    )}
  </>
);

export default ReadingNotes;
