// The cases share a suite because each suite pays for starting React Native.
import './editor/filter.cases';
import './editor/planning.cases';
import './editor/overview.cases';
import './editor/screen.cases';
import './editor/editFeedback.cases';
