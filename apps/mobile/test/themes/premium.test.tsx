import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";

import { useMayChooseAccent } from "../../src/screens/themes/themes";

const mockStatus = jest.fn();

jest.mock("../../src/app/hooks", () => ({
    useMessenger: () => ({ billing: { status: mockStatus } }),
}));

test("a colour of one's own follows the server's word on premium", async () => {
    const queries = new QueryClient();
    mockStatus.mockResolvedValue({ hasPremium: true, promotion: true });
    const { result, unmount } = await renderHook(useMayChooseAccent, {
        wrapper: ({ children }) => (
            <QueryClientProvider client={queries}>
                {children}
            </QueryClientProvider>
        ),
    });
    await waitFor(() => expect(result.current).toBe(true));

    mockStatus.mockResolvedValue({ hasPremium: false, promotion: false });
    void queries.invalidateQueries();
    await waitFor(() => expect(result.current).toBe(false));
    await unmount();
    queries.clear();
});
