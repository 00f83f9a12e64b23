import { PHONE_MODELS } from '../options';
import { getUrlWithParameter } from './url';

const LANGUAGES = ['en', 'ru', 'uk', 'th', 'zh', 'fr', 'es'];

function OptionSelect({ label, name, value, values }) {
  function handleChange(event) {
    window.location.assign(getUrlWithParameter(name, event.target.value));
  }

  return (
    <label>
      {label}
      <select value={value ?? ''} onChange={handleChange}>
        {value === null && <option value="">browser</option>}
        {values.map(choice => (
          <option key={choice}>{choice}</option>
        ))}
      </select>
    </label>
  );
}

export function DisplayControls({ options }) {
  const otherPhoneName = options.phoneName === 'b' ? 'c' : 'b';

  return (
    <section>
      <h2>Display</h2>
      <OptionSelect
        label="Width"
        name="width"
        value={options.model.width}
        values={Object.keys(PHONE_MODELS)}
      />
      <OptionSelect
        label="Text scale"
        name="textScale"
        value={options.textScale}
        values={[1, 1.25, 1.5, 2]}
      />
      <OptionSelect
        label="Language"
        name="language"
        value={options.language}
        values={LANGUAGES}
      />
      <OptionSelect
        label="Theme"
        name="colorScheme"
        value={options.colorScheme}
        values={['light', 'dark']}
      />
      <a
        href={getUrlWithParameter('phone', otherPhoneName)}
        target="_blank"
        rel="noreferrer"
      >
        Open another phone
      </a>
    </section>
  );
}
