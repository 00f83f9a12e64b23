import { useState } from 'react';
import { useStore } from 'zustand';

const MINUTE_MS = 60_000;

const CONDITION_LABELS = {
  isOnline: 'Online',
  isStorageFull: 'Storage full',
  isMicrophoneAllowed: 'Microphone allowed',
  isCameraAllowed: 'Camera allowed',
  areNotificationsAllowed: 'Notifications allowed',
  isBiometricsAccepted: 'Face ID matches',
};

function listActionGroups(controls) {
  return {
    Account: {
      Free: () => controls.setPlan('free'),
      Comfort: () => controls.setPlan('comfort'),
      Pro: () => controls.setPlan('pro'),
      'Add sample data': controls.writeSampleData,
      'Use up Free quota': () =>
        controls.setUsage({ transcriptions: 3, summaries: 1 }),
      'Remove account': controls.removeAccount,
    },
    App: {
      Background: () => controls.setAppState('background'),
      Foreground: () => controls.setAppState('active'),
      'Tap notification': controls.tapNotification,
      'Interrupt recording': controls.interruptRecorder,
      'Add 50 s of silence': () => controls.appendSilence(50_000),
    },
    Clock: {
      '+6 minutes': () => controls.advanceClock(6 * MINUTE_MS),
      '+1 day': () => controls.advanceClock(24 * 60 * MINUTE_MS),
      '60× speed': () => controls.setClockSpeed(60),
      'Real time': () => {
        controls.setClockSpeed(1);
        controls.setTime(Date.now());
      },
    },
    Linking: {
      'Present this code': controls.presentCode,
      'Scan presented code': controls.scanPresentedCode,
    },
  };
}

export function DeviceControls({ controls }) {
  const conditions = useStore(controls.conditionsStore);
  const [statusText, setStatusText] = useState('');

  async function runAction(label, action) {
    setStatusText(`${label}…`);
    try {
      await action();
      setStatusText(`${label}: done.`);
    } catch (error) {
      setStatusText(`${label}: ${error.message}`);
    }
  }

  return (
    <>
      <section>
        <h2>Device</h2>
        {Object.entries(CONDITION_LABELS).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={conditions[name]}
              onChange={event =>
                controls.setConditions({ [name]: event.target.checked })
              }
            />
            {label}
          </label>
        ))}
      </section>
      {Object.entries(listActionGroups(controls)).map(([title, actions]) => (
        <section key={title}>
          <h2>{title}</h2>
          {Object.entries(actions).map(([label, action]) => (
            <button key={label} onClick={() => runAction(label, action)}>
              {label}
            </button>
          ))}
        </section>
      ))}
      <output>{statusText}</output>
    </>
  );
}
