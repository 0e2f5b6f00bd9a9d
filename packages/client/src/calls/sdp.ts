const FINGERPRINT = /^a=fingerprint:\S+ (\S+)/gm;

/** Whether the description names this certificate, and no other. */
export function namesOnly(sdp: string, fingerprint: string): boolean {
    const named = sdp.match(FINGERPRINT) ?? [];
    const ending = ` ${fingerprint.toUpperCase()}`;
    return (
        named.length > 0 &&
        named.every((line) => line.toUpperCase().endsWith(ending))
    );
}

/** Nothing unless it is the TURN server's, and then without the device's own address. */
export function relayOnly(candidate: string): string | undefined {
    return / typ relay\b/.test(candidate)
        ? candidate.replace(/ raddr \S+ rport \d+/, " raddr 0.0.0.0 rport 0")
        : undefined;
}

/** Candidates travel one by one, through `relayOnly`. */
export function withoutCandidates(sdp: string): string {
    return sdp.replace(/^a=(candidate:|end-of-candidates).*\r?\n/gm, "");
}
