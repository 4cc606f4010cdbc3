import { useWindowDimensions } from 'react-native';

import './phoneFrame.css';

/** The `window.name` of the app's iframe. */
export const PHONE_FRAME_NAME = 'phone-frame';

const SCREEN_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 13;
const MIN_VERTICAL_MARGIN = 16;

/** An iframe gives the app a window of a phone's size. `onLoad` runs after every restart. */
export function PhoneFrame({ onLoad }: { onLoad: (appWindow: Window) => void }) {
  const windowHeight = useWindowDimensions().height;
  const width = SCREEN_SIZE.width + 2 * BEZEL_WIDTH;
  const height = SCREEN_SIZE.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(1, (windowHeight - 2 * MIN_VERTICAL_MARGIN) / height);

  return (
    <div style={{ width: width * scale, height: height * scale }}>
      <div className="phone" style={{ width, height, padding: BEZEL_WIDTH, scale }}>
        <div className="phone-screen">
          <iframe
            name={PHONE_FRAME_NAME}
            title="Revisit"
            src={location.pathname + location.search}
            {...SCREEN_SIZE}
            onLoad={({ currentTarget: { contentWindow } }) =>
              contentWindow && onLoad(contentWindow)
            }
          />
          <SystemBars />
        </div>
      </div>
    </div>
  );
}

/** The notch, time, signal, battery and home indicator. */
function SystemBars() {
  return (
    <svg className="phone-system-bars" {...SCREEN_SIZE} aria-hidden>
      <path
        className="phone-notch"
        d="M110 0q6 0 6 6v4a22 22 0 0 0 22 22h114a22 22 0 0 0 22-22v-4q0-6 6-6z"
      />
      <text x="42" y="31">
        9:41
      </text>
      {[4, 6.5, 9, 12].map((barHeight, barIndex) => (
        <rect
          key={barHeight}
          x={304 + barIndex * 5}
          y={31 - barHeight}
          width="3.2"
          height={barHeight}
          rx="1"
        />
      ))}
      <rect x="331" y="19" width="24" height="12" rx="4" />
      <rect x="356" y="23" width="1.6" height="4" rx="0.8" />
      <rect x="128" y="831" width="134" height="5" rx="2.5" />
    </svg>
  );
}
