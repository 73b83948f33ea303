// The cases share one suite because each suite has to load React Native again.
import './components/sheets.cases';
import './components/feedback.cases';
import './components/pickers.cases';
import './components/formScreen.cases';
import './components/platform.cases';
