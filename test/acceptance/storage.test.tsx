// The cases share one suite because each suite has to load React Native again.
import './storage/saving.cases';
import './storage/sharing.cases';
