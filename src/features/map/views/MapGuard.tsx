import { Component, type ReactNode } from "react";

interface Props {
  onFail(): void;
  children: ReactNode;
}

/** Keeps a map that throws from taking the screen with it. */
export class MapGuard extends Component<Props, { broken: boolean }> {
  state = { broken: false };

  static getDerivedStateFromError() {
    return { broken: true };
  }

  componentDidCatch() {
    this.props.onFail();
  }

  render() {
    return this.state.broken ? null : this.props.children;
  }
}
