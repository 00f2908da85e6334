import './lib/launch/entry';
import './lib/notifications/background-check';
