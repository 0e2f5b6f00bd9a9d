import { AddContactScreen } from "./AddContactScreen";
import { ContactCodeScreen } from "./ContactCodeScreen";

export const contactRoutes = {
    AddContact: AddContactScreen,
    ContactCode: ContactCodeScreen,
};
