export default {
  sync_now: 'Sync now',
  sync_pending: 'Pending',
  sync_rejected: 'Rejected',
  sync_first_download: 'Downloading the farm’s data',
};
