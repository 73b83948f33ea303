// The cases share one suite because each suite pays for starting React Native.
import './forms/taskDates.cases';
import './forms/taskFields.cases';
import './forms/project.cases';
import './forms/resources.cases';
import './forms/selectionSheets.cases';
import './forms/annotation.cases';
