import type { LucideIcon } from 'lucide-react-native';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { PreviewControls } from '../controls/previewControls';
import { getSimulation, type SimulatedAuthentication } from '../stand-ins/simulation';
import './controlPanel.css';

const SLOW_STORAGE_DELAY_MS = 300;

const AUTHENTICATION_OPTIONS: { result: SimulatedAuthentication; label: string }[] = [
  { result: 'success', label: 'Success' },
  { result: 'cancelled', label: 'Cancelled' },
  { result: 'failed', label: 'Failed' },
  { result: 'noCredential', label: 'No credential' },
  { result: 'credentialCheckError', label: 'Check error' },
];

interface ControlPanelProps {
  /** Null while the app starts. */
  controls: PreviewControls | null;
  onRestart: () => void;
}

export function ControlPanel({ controls, onRestart }: ControlPanelProps) {
  const simulation = getSimulation();

  function restartWith(
    controlName: 'loadSamples' | 'eraseEverything' | 'damageStorage' | 'restartApp',
  ) {
    onRestart();
    return controls?.[controlName]();
  }

  return (
    <fieldset className="control-panel" disabled={!controls} aria-label="Preview controls">
      <header>
        <p className="control-panel-kicker">Browser preview</p>
        <h1>Revisit</h1>
        <p>The phone app, with stand-ins for the device. Data stays in this browser.</p>
      </header>

      <Section title="Data">
        <ActionRow
          icon={Users}
          label="Load sample patients"
          onClick={() => restartWith('loadSamples')}
        />
        <ActionRow
          icon={RotateCw}
          label="Restart the app"
          onClick={() => restartWith('restartApp')}
        />
        <ActionRow
          icon={Eraser}
          label="Erase everything"
          onClick={() => restartWith('eraseEverything')}
        />
      </Section>

      <Section title="App lock">
        <ActionRow
          icon={Timer}
          label="Go to the background for 61 s"
          onClick={() => controls?.goToBackground()}
        />
        <div className="control-row">
          <RowLabel icon={ScanFace} label="Next authentication result" />
          <div
            className="control-options"
            role="radiogroup"
            aria-label="Next authentication result"
          >
            {AUTHENTICATION_OPTIONS.map(({ result, label }) => (
              <label key={result}>
                <input
                  type="radio"
                  name="authenticationResult"
                  defaultChecked={result === simulation.authenticationResult}
                  onChange={() => controls?.setAuthenticationResult(result)}
                />
                {label}
              </label>
            ))}
          </div>
        </div>
      </Section>

      <Section title="Storage faults">
        <SwitchRow
          icon={HardDrive}
          label="Fail writes"
          defaultChecked={simulation.rejectsWrites}
          onChange={(isChecked) => controls?.setRejectsWrites(isChecked)}
        />
        <SwitchRow
          icon={Hourglass}
          label="Slow storage"
          defaultChecked={simulation.storageDelay > 0}
          onChange={(isChecked) => controls?.setStorageDelay(isChecked ? SLOW_STORAGE_DELAY_MS : 0)}
        />
        <ActionRow
          icon={DatabaseZap}
          label="Damage stored data"
          onClick={() => restartWith('damageStorage')}
        />
      </Section>
    </fieldset>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h2>{title}</h2>
      <div className="control-card">{children}</div>
    </section>
  );
}

interface RowLabelProps {
  icon: LucideIcon;
  label: string;
}

function RowLabel({ icon: Icon, label }: RowLabelProps) {
  return (
    <>
      <Icon size={20} color="var(--primary)" aria-hidden />
      <span>{label}</span>
    </>
  );
}

function ActionRow({ onClick, ...labelProps }: RowLabelProps & { onClick: () => void }) {
  return (
    <button type="button" className="control-row" onClick={onClick}>
      <RowLabel {...labelProps} />
    </button>
  );
}

interface SwitchRowProps extends RowLabelProps {
  defaultChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function SwitchRow({ defaultChecked, onChange, ...labelProps }: SwitchRowProps) {
  return (
    <label className="control-row">
      <RowLabel {...labelProps} />
      <input
        type="checkbox"
        role="switch"
        defaultChecked={defaultChecked}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
