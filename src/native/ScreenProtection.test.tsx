import { render, screen } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

import { ScreenProtection } from './ScreenProtection';
import { mockAppState } from './test-support/appState';
import { describeOnPlatform } from './test-support/describeOnPlatform';

const mockDevice = { hasWindow: true, isCaptureBlocked: false, blurIntensity: 0 };

jest.mock('expo-screen-capture', () => {
  const { useEffect } = jest.requireActual('react');

  async function preventScreenCaptureAsync() {
    if (!mockDevice.hasWindow) {
      throw new Error('The app has no key window yet');
    }
    mockDevice.isCaptureBlocked = true;
  }

  return {
    preventScreenCaptureAsync,
    usePreventScreenCapture() {
      useEffect(() => {
        preventScreenCaptureAsync().catch(() => undefined);
        return () => {
          mockDevice.isCaptureBlocked = false;
        };
      }, []);
    },
    enableAppSwitcherProtectionAsync: jest.fn(async (blurIntensity: number) => {
      mockDevice.blurIntensity = blurIntensity;
    }),
    async disableAppSwitcherProtectionAsync() {
      mockDevice.blurIntensity = 0;
    },
  };
});

const emitStatus = mockAppState();

beforeEach(() => {
  mockDevice.hasWindow = true;
});

test('screen capture is blocked while mounted', () => {
  render(<ScreenProtection />);

  expect(mockDevice.isCaptureBlocked).toBe(true);
});

test('screen capture stays allowed after unmounting', () => {
  render(<ScreenProtection />);
  screen.unmount();
  emitStatus('active');

  expect(mockDevice.isCaptureBlocked).toBe(false);
});

test('a failed attempt is retried when the app becomes active', () => {
  mockDevice.hasWindow = false;
  render(<ScreenProtection />);
  mockDevice.hasWindow = true;
  emitStatus('active');

  expect(mockDevice.isCaptureBlocked).toBe(true);
});

describeOnPlatform('ios', () => {
  test('the app switcher is blurred at full intensity while mounted', () => {
    render(<ScreenProtection />);

    expect(mockDevice.blurIntensity).toBe(1);
  });

  test('the blur is disabled after unmounting', () => {
    render(<ScreenProtection />);
    screen.unmount();

    expect(mockDevice.blurIntensity).toBe(0);
  });
});

describeOnPlatform('android', () => {
  test('the blur, which exists only on iOS, is not requested', () => {
    render(<ScreenProtection />);

    expect(enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
  });
});
