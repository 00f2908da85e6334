import './components/launch/entry';
import './components/notifications/background-check';
