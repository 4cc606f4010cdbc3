import { App } from '../src/App';
import { useObservable } from '../src/state/useObservable';
import { isAppRunning } from './stand-ins/simulation';
import { standInDeviceServices } from './stand-ins/standInDeviceServices';
import './previewApp.css';

export function PreviewApp() {
  return useObservable(isAppRunning) ? <App deviceServices={standInDeviceServices} /> : null;
}
