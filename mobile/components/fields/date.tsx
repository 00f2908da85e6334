import { momentParts } from './moment';

export const date = momentParts('date');
