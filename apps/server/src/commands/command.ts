/** One subcommand of `ems`. An error that it throws is shown as its message alone. */
export interface Command {
    name: string;
    run: (args: string[]) => Promise<void>;
    summary: string;
    /** The arguments, for the help text. */
    usage: string;
}
