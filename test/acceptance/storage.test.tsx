// The cases share one suite because each suite pays for starting React Native.
import './storage/saving.cases';
import './storage/sharing.cases';
