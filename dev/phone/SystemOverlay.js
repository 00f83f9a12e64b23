import { format } from 'date-fns';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { conditionsStore, systemStore } from './deviceState';
import { ShareSheet } from './ShareSheet';

function useClockText(clock) {
  const [text, setText] = useState('');
  const clockOffsetMs = useStore(conditionsStore, state => state.clockOffsetMs);

  useEffect(() => {
    const updateText = () => setText(format(clock.now(), 'h:mm'));
    updateText();
    const timer = setInterval(updateText, 1000);
    return () => clearInterval(timer);
  }, [clock, clockOffsetMs]);

  return text;
}

/** What iOS draws above an app: status bar, home bar and share sheet. */
export function SystemOverlay({ services, model }) {
  const clockText = useClockText(services.clock);
  const appearance = useStore(
    services.settings.store,
    state => state.appearance,
  );
  const isOnline = useStore(conditionsStore, state => state.isOnline);
  const sharedFile = useStore(systemStore, state => state.sharedFile);
  const NetworkIcon = isOnline ? Wifi : Plane;
  const colorScheme = appearance === 'system' ? 'light dark' : appearance;
  const hasHomeBar = model.bottomInset > 0;

  return (
    <div style={{ colorScheme }}>
      {sharedFile && <ShareSheet {...sharedFile} />}
      <div className="status-bar" data-compact={!hasHomeBar} aria-hidden>
        <div className="status-bar-time" data-text={clockText} />
        <div className="status-bar-icons">
          <NetworkIcon color="currentColor" size={18} strokeWidth={2.5} />
          <BatteryFull color="currentColor" size={24} />
        </div>
      </div>
      {hasHomeBar && <div className="home-bar" />}
    </div>
  );
}
