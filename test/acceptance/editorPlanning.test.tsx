// The cases share one suite because each suite has to load React Native again.
import './editor/opening.cases';
import './editor/filter.cases';
import './editor/planning.cases';
import './editor/overview.cases';
import './editor/screen.cases';
import './editor/editFeedback.cases';
