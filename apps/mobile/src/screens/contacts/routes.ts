import { AddContactScreen } from "./AddContactScreen";

export const contactRoutes = { AddContact: AddContactScreen };
