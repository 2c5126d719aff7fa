// netinfo's web build misses `online` and `offline` in browsers with the Network Information API.
const watchConnection = (onChange) => {
  const listening = new AbortController();
  const report = () => onChange(navigator.onLine);
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, report, { signal: listening.signal });
  }
  report();
  return () => listening.abort();
};

export default watchConnection;
