// A phone's bundle is whole.
