// The cases share a suite because each suite pays for starting React Native.
import './editor/quickEntry.cases';
import './editor/selection.cases';
import './editor/commands.cases';
import './editor/deletion.cases';
import './editor/clipboard.cases';
