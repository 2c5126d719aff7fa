/** Each tone's ink and ground in `theme.colors`, and an icon, so that colour is never its only sign. */
export default {
  info: { ink: 'text', ground: 'tint', icon: 'information-outline' },
  success: { ink: 'success', ground: 'successTint', icon: 'check-circle-outline' },
  warning: { ink: 'warning', ground: 'warningTint', icon: 'alert-outline' },
  error: { ink: 'action', ground: 'actionTint', icon: 'alert-circle-outline' },
};
