export { ScheduleScreen as default } from '../src/schedule/ScheduleScreen';
