import { useEffect, useRef, useState } from 'react';
import EmptyState from '../../components/EmptyState.js';
import Page from '../../components/Page.js';
import Text from '../../components/Text.js';
import { t } from '../../i18n/i18n.js';
import PreviewForm from './PreviewForm.js';
import { useDraft } from './useDraft.js';

const PAUSE_MS = 400;

/** The template as it will be filled in. It follows each edit after a pause, and keeps what was tried. */
const PreviewPage = ({ beside }) => {
  const { name, fields, editedKey } = useDraft();
  const scrollRef = useRef(null);
  const [tried] = useState({ values: {}, checked: false });
  const [shown, setShown] = useState({ fields, edition: 0 });
  useEffect(() => {
    if (fields === shown.fields) return undefined;
    const timer = setTimeout(() => setShown({ fields, edition: shown.edition + 1 }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [fields, shown]);

  return (
    <Page title={t('builder_preview')} scrollRef={scrollRef} onBack={beside ? false : undefined}>
      {Boolean(name.trim()) && <Text variant='heading'>{name}</Text>}
      {shown.fields.length ? (
        <PreviewForm
          key={shown.edition}
          fields={shown.fields}
          nearKey={beside ? editedKey : undefined}
          {...{ tried, scrollRef }}
        />
      ) : (
        <EmptyState icon='eye-outline' message={t('builder_preview_empty')} />
      )}
    </Page>
  );
};

export default PreviewPage;
