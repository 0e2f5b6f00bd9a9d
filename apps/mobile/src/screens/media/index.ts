export { MediaComposer } from "./MediaComposer";
export { isMedia, MessageMedia } from "./MessageMedia";
