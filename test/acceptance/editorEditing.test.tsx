// The cases share one suite because each suite has to load React Native again.
import './editor/quickEntry.cases';
import './editor/selection.cases';
import './editor/commands.cases';
import './editor/deletion.cases';
import './editor/clipboard.cases';
