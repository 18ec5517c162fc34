package main

import "github.com/spf13/cobra"

func newChartCommand() *cobra.Command { return &cobra.Command{Use: "chart"} }
