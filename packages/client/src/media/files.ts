/** A file from outside the app, read a piece at a time. */
export interface ByteSource {
    /** Shorter only at the end of the file. The caller may overwrite what it gets. */
    read(offset: number, length: number): Promise<Uint8Array>;
    size: number;
}

/** Where the platform keeps media: sealed chunks for good, and plaintext only while it is in use. */
export interface Files {
    /** Deletes every plaintext file, and every copy that a picker or the recorder left. */
    clearPlaintext(): Promise<void>;
    /** The name and type have been made safe. */
    createPlaintext(name: string, mime: string): Promise<PlaintextFile>;
    listFolders(): Promise<string[]>;
    readChunk(folder: string, index: number): Promise<Uint8Array | undefined>;
    /** Does nothing if there is no such folder. */
    removeFolder(folder: string): Promise<void>;
    writeChunk(folder: string, index: number, chunk: Uint8Array): Promise<void>;
}

export interface PlaintextFile {
    append(bytes: Uint8Array): Promise<void>;
    /** Ends the writing, and gives a URI that players and viewers take. */
    finish(): Promise<string>;
    remove(): Promise<void>;
}
