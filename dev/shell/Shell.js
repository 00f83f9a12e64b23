import { useEffect, useRef, useState } from 'react';
import { DeviceControls } from './DeviceControls';
import { DisplayControls } from './DisplayControls';
import { getUrlWithParameter } from './url';

export function Shell({ options }) {
  const { model, colorScheme, phoneName } = options;
  const iframeRef = useRef(null);
  const [controls, setControls] = useState(null);

  useEffect(() => {
    const iframe = iframeRef.current;
    const readControls = () => setControls(iframe.contentWindow.preview);
    iframe.addEventListener('phoneready', readControls);
    return () => iframe.removeEventListener('phoneready', readControls);
  }, []);

  return (
    <main>
      <div className="bezel" data-compact={model.bottomInset === 0}>
        <iframe
          ref={iframeRef}
          title="Phone screen"
          src={getUrlWithParameter('view', 'screen')}
          width={model.width}
          height={model.height}
          style={{ colorScheme }}
        />
      </div>
      <aside className="panel">
        <h1>Hushleaf preview{phoneName && ` · ${phoneName}`}</h1>
        <DisplayControls options={options} />
        {controls && <DeviceControls controls={controls} />}
      </aside>
    </main>
  );
}
