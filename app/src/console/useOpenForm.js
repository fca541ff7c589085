import { useNavigation } from "@react-navigation/native";
import { idOf } from "./kinds";
import { newId } from "./newId";
import { rememberRecord } from "./queries";

/** The ways into a record's form. */
export const useOpenForm = () => {
    const navigation = useNavigation();
    const open = (kind, id, params) => navigation.push("ConsoleForm", { kind, id, ...params });
    return {
        open,
        /** @param {{ name?: string, restaurantId?: string, asker?: string }} [params] See `ConsoleForm` */
        create: (kind, params) => open(kind, newId(), { ...params, isNew: true }),
        edit: (kind, record, params) => {
            rememberRecord(kind, record);
            open(kind, idOf(kind, record), params);
        },
    };
};
