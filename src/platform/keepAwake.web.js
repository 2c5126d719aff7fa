/** Keeps the screen on where the browser allows it. Returns a stop. */
const keepAwake = () => {
  let lock;
  // A browser releases the lock whenever the page is hidden.
  const take = () => {
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => null);
  };
  take();
  document.addEventListener('visibilitychange', take);
  return () => {
    document.removeEventListener('visibilitychange', take);
    lock?.then((held) => held?.release());
  };
};

export default keepAwake;
