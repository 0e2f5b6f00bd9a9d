/** A download, which the browser saves and never shows under the app's origin. */
export function shareFile(uri: string, name: string): Promise<void> {
    const link = document.createElement("a");
    link.download = name;
    link.href = uri;
    link.click();
    return Promise.resolve();
}
