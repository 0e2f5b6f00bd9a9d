import { unlessHeld } from "../holds/unlessHeld";
import { BotScreen } from "./BotScreen";
import { BusinessScreen } from "./BusinessScreen";
import { CaseScreen } from "./CaseScreen";
import { DocumentScreen } from "./DocumentScreen";
import { InboxScreen } from "./InboxScreen";
import { KnowledgeScreen } from "./KnowledgeScreen";
import { RuleScreen } from "./RuleScreen";
import { RulesScreen } from "./RulesScreen";

export const businessRoutes = {
    Business: unlessHeld(BusinessScreen),
    BusinessBot: BotScreen,
    BusinessCase: CaseScreen,
    BusinessDocument: DocumentScreen,
    BusinessInbox: InboxScreen,
    BusinessKnowledge: KnowledgeScreen,
    BusinessRule: RuleScreen,
    BusinessRules: RulesScreen,
};
