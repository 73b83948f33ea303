// The cases share one suite because each suite has to load React Native again.
import './forms/taskDates.cases';
import './forms/taskFields.cases';
import './forms/project.cases';
import './forms/resources.cases';
import './forms/selectionSheets.cases';
import './forms/annotation.cases';
