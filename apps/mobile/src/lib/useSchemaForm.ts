import type { z } from "zod";

import { zodResolver } from "@hookform/resolvers/zod";
import {
    type DefaultValues,
    type FieldValues,
    type Path,
    useForm,
    type UseFormReturn,
} from "react-hook-form";

import { errorCode } from "../i18n";
import { feel } from "./haptics";
import { useAction } from "./useAction";

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
    Input,
    unknown,
    Output
> & {
    pending: boolean;
    submit: () => void;
};

interface Options<Input extends FieldValues, Output> {
    defaultValues: DefaultValues<Input>;
    /** The field beside which each refusal shows, by error code. Any other failure is a toast. */
    errorFields?: Record<string, Path<Input>>;
    onSubmit: (values: Output) => Promise<unknown>;
    schema: z.ZodType<Output, Input>;
}

export function useSchemaForm<Input extends FieldValues, Output>({
    defaultValues,
    errorFields = {},
    onSubmit,
    schema,
}: Options<Input, Output>): SchemaForm<Input, Output> {
    const form = useForm<Input, unknown, Output>({
        defaultValues,
        resolver: zodResolver(schema),
    });

    async function send(values: Output): Promise<void> {
        try {
            await onSubmit(values);
        } catch (error) {
            const code = errorCode(error) ?? "unknown";
            const field = errorFields[code];
            if (field === undefined) throw error;
            feel("error");
            form.setError(field, { message: code }, { shouldFocus: true });
        }
    }

    const { pending, run } = useAction(() => form.handleSubmit(send)());
    return {
        ...form,
        pending,
        submit() {
            if (!pending) run();
        },
    };
}
