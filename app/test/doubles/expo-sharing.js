export const shareAsync = jest.fn(async () => {});

export const resetDouble = () => shareAsync.mockClear();
