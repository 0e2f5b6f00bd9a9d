import { AssistantScreen } from "./AssistantScreen";
import { NoteScreen } from "./NoteScreen";
import { TaskScreen } from "./TaskScreen";
import { TasksScreen } from "./TasksScreen";
import { TrainingScreen } from "./TrainingScreen";

export const assistantRoutes = {
    Assistant: AssistantScreen,
    AssistantNote: NoteScreen,
    AssistantTask: TaskScreen,
    AssistantTasks: TasksScreen,
    AssistantTraining: TrainingScreen,
};
