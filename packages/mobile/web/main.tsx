// Runs the app in a browser, on the simulator's local phone.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAlarm } from '@stop-alarm/engine';
import { createLocalPhone } from '@stop-alarm/simulator';
import { shelf } from '@stop-alarm/timetables';
import { createRoot } from 'react-dom/client';
import App from '../App';
import './base.css';

const phone = createLocalPhone({ storage: AsyncStorage, startAt: Date.now() });
const alarm = createAlarm(phone.ports, shelf);
Object.assign(window, { preview: { alarm, phone } });

createRoot(document.getElementById('root')!).render(<App alarm={alarm} />);
