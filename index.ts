// The system may start the bundle for the widget alone, with no screen to register its tasks.
import "./src/features/widget/registerTasks";
import "expo-router/entry";
