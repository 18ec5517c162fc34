package main

import "github.com/spf13/cobra"

func newForecastCommand() *cobra.Command { return &cobra.Command{Use: "forecast"} }
