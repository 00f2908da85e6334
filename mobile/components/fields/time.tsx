import { momentParts } from './moment';

export const time = momentParts('time');
