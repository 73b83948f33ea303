// The cases share one suite because each suite has to load React Native again.
import './chart/dragging.cases';
import './chart/tapping.cases';
import './chart/annotations.cases';
import './chart/viewport.cases';
import './chart/screenReader.cases';
