import { useState } from 'react';
import { t } from '../i18n/i18n.js';
import Button from './Button.js';
import SyncCard from './sync/SyncCard.js';
import SyncSheet from './sync/SyncSheet.js';

/** The state of sync for Settings, with Sync now and the way to the sync sheet. */
const SyncSummary = () => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SyncCard>
        <Button kind='outline' label={t('sync_details')} onPress={() => setOpen(true)} />
      </SyncCard>
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
};

export default SyncSummary;
