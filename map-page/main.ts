import { reportError } from './bridge';
import { startPage } from './startPage';

window.addEventListener('error', (event) => reportError(event.message, false));
try {
  startPage();
} catch (error) {
  reportError(error, true);
}
