export interface Emitter<T> {
    emit: (value: T) => void;
    on: Subscribe<T>;
}

/** Adds a listener, and returns how to remove it. */
export type Subscribe<T> = (listener: (value: T) => void) => () => void;

export function createEmitter<T = void>(): Emitter<T> {
    const listeners = new Set<(value: T) => void>();
    return {
        emit(value) {
            for (const listener of [...listeners]) listener(value);
        },
        on(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
