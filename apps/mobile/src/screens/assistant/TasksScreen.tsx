import type { Task } from "@ems/client";
import type { ReactElement } from "react";

import { partition } from "es-toolkit";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { useMessenger } from "../../app/hooks";
import {
    Button,
    EmptyState,
    Icon,
    ListRow,
    Screen,
    Section,
    Tag,
    Touchable,
} from "../../components";
import { useFormat, useT } from "../../i18n";
import { useAction } from "../../lib/useAction";
import { useStack } from "../../navigation/useStack";
import { size } from "../../theme";
import { dueText, isOverdue } from "./due";

export function TasksScreen(): ReactElement {
    const t = useT();
    const stack = useStack();
    const { items } = useStore(useMessenger().assistant.tasks.state);
    const [done, open] = partition(items, (task) => task.done);
    const section = (label: string, tasks: Task[]) =>
        tasks.length > 0 && (
            <Section label={label}>
                {tasks.map((task) => (
                    <TaskRow key={task.id} task={task} />
                ))}
            </Section>
        );
    return (
        <Screen
            footer={
                <Button
                    label={t("assistant.tasks.add")}
                    onPress={() => {
                        stack.navigate("AssistantTask", {});
                    }}
                />
            }
            title={t("assistant.tasks.title")}
        >
            {items.length === 0 && (
                <EmptyState
                    body={t("assistant.tasks.empty.body")}
                    icon="checkbox-outline"
                    title={t("assistant.tasks.empty.title")}
                />
            )}
            {section(t("assistant.tasks.open"), open)}
            {section(t("assistant.tasks.done"), done)}
        </Screen>
    );
}

function TaskRow({ task }: { task: Task }): ReactElement {
    const t = useT();
    const format = useFormat();
    const stack = useStack();
    const { tasks } = useMessenger().assistant;
    const { done, due, id, title } = task;
    const toggle = useAction(() => tasks.save({ ...task, done: !done }));
    return (
        <ListRow
            action={
                <Touchable
                    aria-checked={done}
                    aria-label={title}
                    onPress={toggle.run}
                    role="checkbox"
                    style={styles.box}
                >
                    <Icon
                        name={done ? "checkbox" : "square-outline"}
                        size={24}
                        tone={done ? "success" : "secondary"}
                    />
                </Touchable>
            }
            onPress={() => {
                stack.navigate("AssistantTask", { id });
            }}
            subtitle={due && dueText(format, due)}
            title={title}
            trailing={
                !done &&
                isOverdue(due) && <Tag label={t("assistant.tasks.overdue")} />
            }
        />
    );
}

const styles = StyleSheet.create({
    box: {
        alignItems: "center",
        height: size.target,
        justifyContent: "center",
        width: size.target,
    },
});
