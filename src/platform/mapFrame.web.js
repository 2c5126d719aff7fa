import { useEffect, useImperativeHandle, useRef } from 'react';

const STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** The map page in a frame. `ref.send(message)` goes to the page, and `onMessage` hears from it. */
const MapFrame = ({ ref, title, onMessage }) => {
  const frame = useRef(null);
  useImperativeHandle(ref, () => ({
    send: (message) => frame.current?.contentWindow?.postMessage(message, window.origin),
  }));
  useEffect(() => {
    const listen = ({ source, data }) => source === frame.current?.contentWindow && onMessage(data);
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onMessage]);
  return <iframe ref={frame} title={title} src='/map/index.html' style={STYLE} />;
};

export default MapFrame;
