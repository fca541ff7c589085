import { act, renderAsync } from "@testing-library/react-native";
import { Text } from "react-native";
import CardList from "../../src/components/organisms/CardList/CardList";

jest.mock("../../src/data/useCatalogue", () => ({ useCatalogue: () => ({ refresh() {}, isRefreshing: false }) }));

const listOf = (length, props) => (
    <CardList
        data={Array.from({ length }, (_, index) => `row ${index}`)}
        keyExtractor={(row) => row}
        renderCard={(row) => <Text>{row}</Text>}
        {...props}
    />
);

test("a layout event that comes after the list has shrunk is dropped", async () => {
    const screen = await renderAsync(listOf(6));
    let cell = await screen.findByText("row 4");
    while (!cell.props.onLayout) cell = cell.parent;
    const { onLayout } = cell.props;

    await screen.rerenderAsync(listOf(1));
    await act(async () => onLayout({ nativeEvent: { layout: { width: 390, height: 120 } } }));
    expect(screen.getAllByText(/^row/)).toHaveLength(1);
});
