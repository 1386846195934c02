import { defineTopUp } from "./services/topUpTask";

// iOS, where the widget itself is Swift. Android's is in registerTasks.android.ts.
defineTopUp();
